module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    plugins: [
      // An absolute alias would enter Metro's cache, which all checkouts on a machine share.
      ["module-resolver", { cwd: __dirname, alias: { "~": "./src" } }],
    ],
  };
};
