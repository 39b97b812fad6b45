import { ALL_SESSIONS } from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';
import releasedIds from '@test/programme/releasedIds.json';

import { findMovement, MOVEMENTS } from './movements';
import { findSessionTemplate } from './programme';

// Stored completions, weight entries and drafts refer to these ids, so the list is append-only.
describe('the released ids', () => {
  it('all resolve to a session', () => {
    expect(releasedIds.sessions.filter((id) => !findSessionTemplate(id))).toEqual([]);
  });

  it('all resolve to a movement', () => {
    expect(releasedIds.movements.filter((id) => !findMovement(id))).toEqual([]);
  });

  it('include every current session', () => {
    expect(findInvalidIds(ALL_SESSIONS, ({ id }) => releasedIds.sessions.includes(id))).toEqual([]);
  });

  it('include every current movement', () => {
    expect(findInvalidIds(MOVEMENTS, ({ id }) => releasedIds.movements.includes(id))).toEqual([]);
  });
});
