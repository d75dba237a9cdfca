import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { PermissionBanner } from '@/components/settings/permission-banner';
import { usePhoneState } from '@/hooks/backup/use-phone-state';
import { useSettings, useToday } from '@/hooks/use-settings';

import { AutomaticFailure } from './automatic-failure';
import { AutomaticQuestion } from './automatic-question';
import { ClockNotice } from './clock-notice';
import { ExportSuggestion } from './export-suggestion';
import { RestoreOffer } from './restore-offer';

/** The offers' code and reads stay off the way to Home. */
const OFFER_DELAY_MS = 500;

/** Goes round Home's cards: what cannot wait above them, and offers below. */
export function SafetyCards({ children }: { children: ReactNode }): ReactElement {
  const { startedOn, reminderOn } = useSettings();
  const today = useToday();
  const state = usePhoneState();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const failure = state?.automatic?.failure;
  const offering = settled && state !== undefined && !state.automatic;
  // On the first day the question waits below. After that it could be missed there for good.
  const asks = state !== undefined && state.automatic === undefined;
  const isNew = today <= startedOn;
  return (
    <>
      {today < startedOn && <ClockNotice />}
      {failure && <AutomaticFailure failure={failure} />}
      {reminderOn && <PermissionBanner />}
      {offering && <RestoreOffer />}
      {asks && !isNew && <AutomaticQuestion />}
      {children}
      {asks && isNew && settled && <AutomaticQuestion />}
      {offering && <ExportSuggestion />}
    </>
  );
}
