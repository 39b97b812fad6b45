export { StopwatchScreen as default } from '@/screens/stopwatch/StopwatchScreen';
