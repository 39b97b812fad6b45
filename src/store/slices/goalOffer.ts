import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface GoalOffer {
  raceId: string;
}

/** The newly added race from which the Races tab offers to set a goal. It is not stored. */
export const goalOfferSlice = createSlice({
  name: 'goalOffer',
  initialState: (): GoalOffer | null => null,
  reducers: {
    goalOfferOpened: (_offer, { payload }: PayloadAction<GoalOffer>) => payload,
    goalOfferClosed: () => null,
  },
});

export const { goalOfferOpened, goalOfferClosed } = goalOfferSlice.actions;
