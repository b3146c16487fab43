import { useLocalizer } from '../../contexts/LocalizerContext';
import { useRewardedAd } from '../../hooks/ads/useRewardedAd';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';
import { SectionCard } from '../common/SectionCard';

export function RewardedAdCard() {
  const { translateMessage, formatDate } = useLocalizer();
  const { adsFreeUntil, isRunning, watchAd } = useRewardedAd();

  if (adsFreeUntil) {
    const dateTime = formatDate(adsFreeUntil, 'dateTime');
    return <Notice tone="success" message={translateMessage('ads.adFreeUntil', { dateTime })} />;
  }
  return (
    <SectionCard title={translateMessage('ads.rewardTitle')}>
      <SecondaryText>{translateMessage('ads.rewardMessage')}</SecondaryText>
      <ActionButton
        mode="outlined"
        icon="play-circle-outline"
        label={translateMessage('ads.watch')}
        isLoading={isRunning}
        onPress={watchAd}
      />
    </SectionCard>
  );
}
