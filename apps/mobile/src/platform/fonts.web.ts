import { Asset } from 'expo-asset';
import type * as Native from './fonts';

/** The browser's own loader: expo-font's measures text until each font arrives, which slows start-up. */
export const registerFonts: typeof Native.registerFonts = async (files) => {
  const faces = Object.entries(files).map(
    ([family, file]) => new FontFace(family, `url("${Asset.fromModule(file).uri}")`),
  );
  faces.forEach((face) => document.fonts.add(face));
  await Promise.all(faces.map((face) => face.load()));
};
