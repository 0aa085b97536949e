// Players that load at once and keep count of themselves.
const { useEffect, useMemo } = require('react');
const { View } = require('react-native');

const players = new Set();

function createPlayer(source) {
  const listeners = new Set();
  const setPlaying = (isPlaying) => {
    player.playing = isPlaying;
    for (const [name, hear] of listeners) if (name === 'playingChange') hear({ isPlaying });
  };
  const player = {
    source,
    status: source ? 'readyToPlay' : 'idle',
    playing: false,
    currentTime: 0,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    addListener(...listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return player;
}

function useVideoPlayer(source) {
  const player = useMemo(() => createPlayer(source), [source]);
  useEffect(() => {
    players.add(player);
    return () => players.delete(player);
  }, [player]);
  return player;
}

module.exports = { players, useVideoPlayer, VideoView: View };
