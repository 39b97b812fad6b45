export { RacesScreen as default } from '@/screens/races/RacesScreen';
