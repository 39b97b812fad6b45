export { RaceResultScreen as default } from '@/screens/raceResult/RaceResultScreen';
