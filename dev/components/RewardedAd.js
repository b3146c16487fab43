import { useEffect, useState } from 'react';
import { Modal } from 'react-native';

import { DevButton } from './DevButton';
import { FullScreenNotice } from './FullScreenNotice';

const DURATION_SECONDS = 3;

/** Calls `onClose(isCompleted)`. */
export function RewardedAd({ onClose }) {
  const [remainingSeconds, setRemainingSeconds] = useState(DURATION_SECONDS);
  const isCompleted = remainingSeconds <= 0;

  useEffect(() => {
    const timerId = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(timerId);
  }, []);

  const handleClose = () => onClose(isCompleted);

  return (
    <Modal aria-label="Rewarded ad" onRequestClose={handleClose}>
      <FullScreenNotice
        title="Sample rewarded ad"
        message={isCompleted ? 'Reward earned' : `Reward in ${remainingSeconds} s`}
      >
        <DevButton label={isCompleted ? 'Close ad' : 'Skip ad'} onPress={handleClose} />
      </FullScreenNotice>
    </Modal>
  );
}
