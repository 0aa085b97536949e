export const TABS = [
  { route: 'index', href: '/', label: 'Train', icon: 'barbell' },
  { route: 'programs', href: '/programs', label: 'Programs', icon: 'calendar' },
  { route: 'videos', href: '/videos', label: 'Videos', icon: 'videocam' },
  { route: 'meets', href: '/meets', label: 'Meets', icon: 'trophy' },
  { route: 'progress', href: '/progress', label: 'Progress', icon: 'stats-chart' },
] as const;
