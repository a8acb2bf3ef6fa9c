module.exports = {
  // The app's Babel preset hands Flow files to a parser that ESLint cannot use.
  parserOptions: {
    requireConfigFile: false,
    babelOptions: {configFile: false, parserOpts: {plugins: ['flow']}},
  },
};
