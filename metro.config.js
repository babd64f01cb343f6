const { getDefaultConfig } = require('expo/metro-config');
const { buildPdfViewerPage } = require('./components/native/pdfViewerPage/buildPage');

buildPdfViewerPage();

module.exports = getDefaultConfig(__dirname);
