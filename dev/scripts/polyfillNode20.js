// Expo's dev server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= function withResolvers() {
  const result = {};
  result.promise = new Promise((resolve, reject) => Object.assign(result, { resolve, reject }));
  return result;
};
