export { ProgrammeScreen as default } from '@/screens/programme/ProgrammeScreen';
