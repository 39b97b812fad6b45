import { router } from 'expo-router';

export function openSession(sessionTemplateId: string): void {
  router.navigate(`/session/${sessionTemplateId}`);
}
