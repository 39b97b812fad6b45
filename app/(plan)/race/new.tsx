export { AddRaceScreen as default } from '@/screens/raceForm/AddRaceScreen';
