import { CLIP_EXTENSIONS, clipTypeOf } from '@powerlog/shared/videos';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  attempt,
  confirm,
  Icon,
  Inline,
  notify,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import { write } from '@/db';
import { photoLibrary } from '@/platform/photo-library';
import { size, space } from '@/theme';
import type { Clip } from '../clip-queries';
import { findClipSource } from './use-playback';

type ClipActionsProps = {
  clip: Clip;
  onShare(): void;
  /** Called before the clip goes. */ onDeleting(): void;
};

async function saveCopy(clip: Clip): Promise<void> {
  const name = `form-video-${clip.date}.${CLIP_EXTENSIONS[clipTypeOf(clip.mime) ?? 'video/mp4']}`;
  const isSaved = await photoLibrary.saveCopy(await findClipSource(clip), name);
  notify(
    isSaved
      ? `Saved to ${photoLibrary.name}`
      : 'To save a copy, allow photo access in your phone’s settings.',
  );
}

function openSession({ sessionId, sessionState }: Clip): void {
  router.push(
    sessionState === 'finished' ? `/session/${encodeURIComponent(sessionId ?? '')}` : '/workout',
  );
}

export function ClipActions({ clip, onShare, onDeleting }: ClipActionsProps): ReactNode {
  const denied = useQuery({ queryKey: ['photo access denied'], queryFn: photoLibrary.isDenied });
  const [isSaving, setIsSaving] = useState(false);

  async function save(): Promise<void> {
    setIsSaving(true);
    await attempt('The copy was not saved', () => saveCopy(clip));
    await denied.refetch();
    setIsSaving(false);
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete this video?',
      message:
        'It goes from all your devices for good, and its shared link stops working once you are online. The set stays.',
      action: 'Delete video',
      destructive: true,
    });
    if (!isSure) return;
    onDeleting();
    await attempt('The video was not deleted', () => write((tx) => tx.remove('Video', [clip.id])));
  }

  return (
    <Inline gap="none" style={styles.actions}>
      <Action icon="share-outline" label="Share" onPress={onShare} />
      <Action
        icon="barbell-outline"
        label="Go to session"
        disabled={!clip.sessionState || clip.sessionState === 'discarded'}
        onPress={() => openSession(clip)}
      />
      <Action
        icon="download-outline"
        label="Save a copy"
        disabled={denied.data || isSaving}
        onPress={save}
      />
      <Action icon="trash-outline" label="Delete" onPress={remove} />
    </Inline>
  );
}

type ActionProps = { icon: IconName; label: string; disabled?: boolean; onPress(): void };

function Action({ icon, label, ...button }: ActionProps): ReactNode {
  return (
    <Touchable {...button} aria-label={label} style={styles.action}>
      <Icon name={icon} size={22} tone="text" />
      <Text variant="caption" centered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start' },
  action: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
});
