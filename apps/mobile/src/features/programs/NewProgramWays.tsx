import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, ListRow, RowGroup } from '@/components/ui';

const WAYS = [
  {
    title: 'Import a program',
    detail: 'A PDF, spreadsheet or text',
    icon: 'document-text-outline',
    href: '/import',
  },
  {
    title: 'Use a template',
    detail: '5/3/1, GZCL, Sheiko or Candito',
    icon: 'albums-outline',
    href: '/program/templates',
  },
  {
    title: 'Build your own',
    detail: 'Blocks, weeks, days and sets',
    icon: 'construct-outline',
    href: '/program/new',
  },
] as const;

/** For an empty state. */
export function NewProgramButtons(): ReactNode {
  return WAYS.map(({ title, href }, index) => (
    <Button
      key={href}
      label={title}
      kind={index === 0 ? 'primary' : 'secondary'}
      onPress={() => router.push(href)}
    />
  ));
}

export function NewProgramRows(): ReactNode {
  return (
    <RowGroup>
      {WAYS.map(({ href, ...row }) => (
        <ListRow key={href} {...row} onPress={() => router.push(href)} />
      ))}
    </RowGroup>
  );
}
