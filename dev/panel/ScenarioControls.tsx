import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Section } from '@/components/Section';
import type { Services } from '@/device/services';
import { toLocalDate } from '@/rules/calendar';
import { ITEM_NAMES } from '@/storage/keys';
import { Repository } from '@/storage/Repository';

import { type Scenario, SCENARIOS } from '../scenarios/scenarios';

interface Props {
  services: Services;
  onRelaunch: () => void;
}

export function ScenarioControls({ services: { storage, clock }, onRelaunch }: Props): ReactNode {
  async function loadScenario(scenario: Scenario): Promise<void> {
    const repository = new Repository(storage);
    await storage.runExclusive(async () => {
      await repository.removeItems(ITEM_NAMES);
      await repository.updateCollections(() => scenario.build(toLocalDate(clock.getNow())));
    });
    onRelaunch();
  }

  return (
    <Section title="Scenarios" detail="Replaces stored data">
      <ButtonRow>
        {Object.values(SCENARIOS).map((scenario) => (
          <Button
            key={scenario.name}
            label={scenario.name}
            variant="secondary"
            onPress={() => loadScenario(scenario)}
          />
        ))}
      </ButtonRow>
      <Button label="Relaunch app" onPress={onRelaunch} />
    </Section>
  );
}
