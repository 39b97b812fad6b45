export { RenderErrorScreen as ErrorBoundary } from '@/screens/error/RenderErrorScreen';
export { RootLayout as default } from '@/screens/root/RootLayout';
