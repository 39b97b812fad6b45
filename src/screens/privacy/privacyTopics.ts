import type { IconName } from '@/components/Icon';

interface PrivacyTopic {
  title: string;
  icon: IconName;
  paragraphs: string[];
}

export const PRIVACY_TOPICS: PrivacyTopic[] = [
  {
    title: 'What is stored',
    icon: 'smartphone',
    paragraphs: [
      'Your plan, completed sessions, notes, weights, races and badges are saved on this device. They are left out of cloud backups, so removing the app removes them too.',
    ],
  },
  {
    title: 'Health sync',
    icon: 'heart',
    paragraphs: [
      'Sync is off until you turn it on. Sledline then asks Apple Health or Health Connect for one permission, to write workouts, so that your sessions appear beside your other activity.',
      'Each workout holds a start time, an end time and the type strength training. Your notes and weights are never included, and Sledline reads no health data.',
      'You can turn sync off in Settings, or withdraw the permission in your health app, at any time.',
    ],
  },
  {
    title: 'Reminders',
    icon: 'bell',
    paragraphs: ['Your phone schedules them itself. No server is involved.'],
  },
  {
    title: 'Sharing',
    icon: 'share',
    paragraphs: ['A card leaves the app only when you share it, and goes only where you send it.'],
  },
  {
    title: 'Deleting',
    icon: 'trash-2',
    paragraphs: [
      'Undoing a session also removes the workout that Sledline wrote for it.',
      '“Delete all data” in Settings erases everything Sledline holds. Workouts already in your health app stay until you delete them there.',
    ],
  },
];
