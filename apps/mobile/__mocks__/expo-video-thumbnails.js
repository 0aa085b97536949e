const { File, Paths } = require('expo-file-system');

async function getThumbnailAsync() {
  const frame = new File(Paths.cache, 'frame.jpg');
  frame.write('a frame');
  return { uri: frame.uri, width: 720, height: 1280 };
}

module.exports = { getThumbnailAsync };
