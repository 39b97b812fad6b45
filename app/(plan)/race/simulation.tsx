export { SimulationFormScreen as default } from '@/screens/raceForm/SimulationFormScreen';
