<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <title>PDF preview</title>
    <style>
      body {
        max-width: 820px;
        margin: 0 auto;
        padding: 4px 16px;
      }
      .page {
        margin-bottom: 12px;
        background: white;
        box-shadow: 0 1px 6px rgb(0 0 0 / 16%);
      }
      canvas {
        display: block;
        width: 100%;
      }
    </style>
    <script>
      // A separate script, so that it also reports a syntax error in an outdated WebView.
      function reportFailure() {
        if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage('failed');
      }
      addEventListener('error', reportFailure);
      addEventListener('unhandledrejection', reportFailure);
    </script>
  </head>
  <body></body>
</html>
