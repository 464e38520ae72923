module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run a native import(), which every lazy screen uses.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
