// Serves the browser preview. Only React Native's renderer is mapped; no module of the app is.
const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const RENDERER_MODULES = {
  'react-native': 'react-native-web',
  'react-native/asset-registry': 'react-native-web/dist/modules/AssetRegistry',
};
const FONT_DIRECTORY = path.join(phoneConfig.projectRoot, 'src/assets/fonts');

const { PREVIEW_API_URL, PREVIEW_MODE } = process.env;

const readPage = () =>
  fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('%API_URL%', PREVIEW_API_URL)
    .replace('%IS_DEV%', String(PREVIEW_MODE !== 'release'));

const servePreview = metroMiddleware => (request, response, next) => {
  const { pathname } = new URL(request.url, 'http://localhost');
  const fontName = /^\/fonts\/(Inter-\w+\.ttf)$/.exec(pathname)?.[1];
  if (pathname === '/' || pathname === '/app') {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(readPage());
  } else if (fontName) {
    fs.createReadStream(path.join(FONT_DIRECTORY, fontName))
      .on('error', next)
      .pipe(response);
  } else {
    metroMiddleware(request, response, next);
  }
};

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        RENDERER_MODULES[moduleName] ?? moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  server: { enhanceMiddleware: servePreview },
});
