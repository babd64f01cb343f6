const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { buildPdfViewerPage } = require('../components/native/pdfViewerPage/buildPage');

buildPdfViewerPage();

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
