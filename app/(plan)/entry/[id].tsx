export { LogEntryScreen as default } from '@/screens/logEntry/LogEntryScreen';
