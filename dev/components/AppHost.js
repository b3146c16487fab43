import { useEffect, useState } from 'react';

import { FullScreenNotice } from './FullScreenNotice';
import { RewardedAd } from './RewardedAd';
import { ServerFailureNotice } from './ServerFailureNotice';
import { App } from '../../App';
import { useDevState } from '../controls/devState';

/** App keeps one set of services per `adapters` object, so a mount after seeding gets a copy. */
function RelaunchedApp({ adapters }) {
  const [launchAdapters] = useState({ ...adapters });
  // For the adapter contract tests.
  useEffect(() => {
    window.devAdapters = adapters;
  }, [adapters]);
  return <App adapters={launchAdapters} />;
}

export function AppHost({ adapters, devState }) {
  const phase = useDevState(devState, 'phase');
  const errorMessage = useDevState(devState, 'errorMessage');
  const onRewardedAdClose = useDevState(devState, 'onRewardedAdClose');

  switch (phase) {
    case 'starting':
      return null;
    case 'blocked':
      return (
        <FullScreenNotice
          title="Another tab is open"
          message="Dayfolio runs in one tab at a time. Close the other tab to continue here."
        />
      );
    case 'seeding':
      return <FullScreenNotice title="Adding sample data" message="This takes a few seconds." />;
    case 'failed':
      return <FullScreenNotice title="Dayfolio did not start" message={errorMessage} />;
    default:
      return (
        <>
          <RelaunchedApp adapters={adapters} />
          <ServerFailureNotice />
          {onRewardedAdClose && <RewardedAd onClose={onRewardedAdClose} />}
        </>
      );
  }
}
