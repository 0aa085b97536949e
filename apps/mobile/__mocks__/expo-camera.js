// A camera whose recording ends when it is stopped, and leaves `footage` in the cache.
const { File, Paths } = require('expo-file-system');
const { Component } = require('react');
const { Platform } = require('react-native');

const granted = async () => ({ granted: true });

class CameraView extends Component {
  static footage = 'footage';
  static recordings = [];

  componentDidMount() {
    void Promise.resolve().then(this.props.onCameraReady);
  }

  async recordAsync(options) {
    CameraView.recordings.push(options);
    await new Promise((stop) => (this.stopRecording = stop));
    const clip = new File(Paths.cache, Platform.OS === 'ios' ? 'take.mov' : 'take.mp4');
    clip.write(CameraView.footage);
    return { uri: clip.uri };
  }

  render() {
    return null;
  }
}

module.exports = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: jest.fn(granted),
    getMicrophonePermissionsAsync: jest.fn(granted),
    requestCameraPermissionsAsync: jest.fn(granted),
    requestMicrophonePermissionsAsync: jest.fn(granted),
  },
};
