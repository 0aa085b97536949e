import type { FileDrop } from './file-drop';

export const fileDrop: FileDrop = {
  get isPossible() {
    return window.matchMedia('(pointer: fine)').matches;
  },

  listen(onDrop, onHover) {
    const listening = new AbortController();
    const hear = (type: 'dragover' | 'dragleave' | 'drop'): void =>
      window.addEventListener(
        type,
        (event) => {
          // Dragged text still goes to the field that it is dropped on.
          if (!event.dataTransfer?.types.includes('Files')) return;
          event.preventDefault();
          onHover(type === 'dragover');
          const file = type === 'drop' && event.dataTransfer.files[0];
          if (file) onDrop({ name: file.name, size: file.size, content: file });
        },
        { signal: listening.signal },
      );
    (['dragover', 'dragleave', 'drop'] as const).forEach(hear);
    return () => listening.abort();
  },
};
