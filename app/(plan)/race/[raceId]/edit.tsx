export { EditRaceScreen as default } from '@/screens/raceForm/EditRaceScreen';
