module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
