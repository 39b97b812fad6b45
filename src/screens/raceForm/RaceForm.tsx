import { type ReactNode, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { BackHeader } from '@/components/BackHeader';
import { InlineMessage } from '@/components/InlineMessage';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { navigateBack } from '@/hooks/navigateBack';
import { useAppSelector } from '@/hooks/store';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { useSaveOnce } from '@/hooks/useSaveOnce';
import {
  buildRaceFields,
  getEventNameError,
  getRaceDateError,
  type RaceDetails,
  type RaceFields,
} from '@/rules/races/raceForm';
import { sumSplits } from '@/rules/races/splitSum';
import { selectToday } from '@/store/selectors/progress';
import type { SaveThunk } from '@/store/types';
import type { RaceTimes } from '@/types/race';

import { DetailFields } from './DetailFields';
import { FormFooter } from './FormFooter';
import { PasteResults } from './PasteResults';
import { SplitFields } from './SplitFields';
import { TotalField } from './TotalField';
import { useTimeFields } from './useTimeFields';

const EVENT_NAME_FIELD_ID = 'eventName';

interface Props {
  title: string;
  initialDetails: RaceDetails;
  initialTimes: RaceTimes;
  createSaveThunk: (fields: RaceFields) => SaveThunk;
}

/** Returns to the previous screen once the race is saved. */
export function RaceForm({
  title,
  initialDetails,
  initialTimes,
  createSaveThunk,
}: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const fieldFocus = useFieldFocus();
  const [details, setDetails] = useState(initialDetails);
  const timeFields = useTimeFields(initialTimes, details, fieldFocus);
  const [isSaved, setIsSaved] = useState(false);
  const saveOnce = useSaveOnce(() => setIsSaved(true));

  const { times } = timeFields;
  const splitSum = sumSplits(times);
  const nameError = getEventNameError(details.eventName);
  const dateError = getRaceDateError(details.date, today);
  const isChanged = timeFields.isChanged || !shallowEqual(details, initialDetails);

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  async function saveRace(): Promise<void> {
    const invalidTimeId = timeFields.revealErrors();
    const invalidFieldId = nameError === null ? invalidTimeId : EVENT_NAME_FIELD_ID;
    if (invalidFieldId !== undefined) return fieldFocus.focusField(invalidFieldId);
    if (dateError !== null || times.total === undefined) return;
    await saveOnce(createSaveThunk(buildRaceFields(details, times.total, times)));
  }

  const footer = (
    <>
      {/* A date picker cannot take focus, so its error stays in view here. */}
      <InlineMessage message={dateError} />
      <FormFooter splitSum={splitSum} onSave={saveRace} />
    </>
  );

  return (
    <Screen header={<BackHeader title={title} />} footer={footer}>
      <PasteResults onRead={timeFields.fillTimes} />
      <DetailFields
        details={details}
        today={today}
        nameError={nameError}
        nameRef={fieldFocus.getFieldRef(EVENT_NAME_FIELD_ID)}
        onChange={setDetails}
      />
      <TotalField fields={timeFields} />
      <SplitFields fields={timeFields} mismatch={splitSum.mismatch} />
      <UnsavedChangesGuard hasUnsavedChanges={isChanged && !isSaved} />
    </Screen>
  );
}
