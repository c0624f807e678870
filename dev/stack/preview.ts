import {resolve} from 'node:path';
import HtmlWebpackPlugin from 'html-webpack-plugin';
import webpack, {type Configuration} from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import {loopback, ports} from '../addresses';
import type {Running} from './emulators';

export function previewConfig(
  mode: 'development' | 'production',
): Configuration {
  const isDev = mode === 'development';
  return {
    mode,
    entry: {app: './dev/browser/index.tsx', panel: './dev/panel/index.tsx'},
    output: {path: resolve('build/preview'), publicPath: '/'},
    cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
    devtool: isDev && 'cheap-module-source-map',
    stats: 'errors-only',
    performance: false,
    infrastructureLogging: {level: 'error'},
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      // Libraries ship `.web.js` files. Lotseal has none.
      extensions: ['.web.js', '.js', '.ts', '.tsx'],
    },
    module: {
      rules: [
        {
          test: [/\.tsx?$/, /react-native-toast-message.*\.js$/],
          loader: 'babel-loader',
          options: {
            configFile: false,
            presets: [
              [
                'module:@react-native/babel-preset',
                {disableImportExportTransform: true, dev: false},
              ],
            ],
          },
        },
        {include: [resolve('domain'), resolve('src')], sideEffects: false},
        {test: /\.m?js$/, resolve: {fullySpecified: false}},
        {test: /\.(png|ttf)$/, type: 'asset/resource'},
        // Firebase Auth's phone build, so that a sign-in persists through the secrets service here too.
        {
          test: /node_modules[\\/]firebase[\\/]auth[\\/]/,
          resolve: {conditionNames: ['react-native']},
        },
        {
          test: /node_modules[\\/]@firebase[\\/]auth[\\/]/,
          resolve: {conditionNames: ['browser', 'import']},
        },
      ],
    },
    plugins: [
      new webpack.DefinePlugin({__DEV__: isDev}),
      new HtmlWebpackPlugin({
        template: 'dev/browser/index.html',
        filename: 'app/index.html',
        chunks: ['app'],
      }),
      new HtmlWebpackPlugin({
        template: 'dev/panel/index.html',
        chunks: ['panel'],
        favicon: 'src/assets/mark.png',
      }),
    ],
  };
}

export async function startPreview(): Promise<Running> {
  const compiler = webpack(previewConfig('development'));
  const ready = new Promise((done, fail) =>
    compiler.hooks.done.tap('ready', stats =>
      stats.hasErrors()
        ? fail(new Error('The preview did not compile.'))
        : done(null),
    ),
  );
  const server = new WebpackDevServer(
    {
      host: loopback,
      port: ports.preview,
      hot: false,
      static: 'dev/panel/public',
      setupExitSignals: false,
      client: {overlay: false, logging: 'none'},
    },
    compiler,
  );
  await server.start();
  return {ready, stop: () => server.stop()};
}
