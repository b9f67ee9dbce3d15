import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlurExplainer } from '@/components/privacy/BlurExplainer';
import { MilesOffer } from '@/components/privacy/MilesOffer';
import { RadiusSlider } from '@/components/privacy/RadiusSlider';
import { VisibilityModes } from '@/components/privacy/VisibilityModes';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page, Scroll } from '@/components/shared/Page';
import { StepDots } from '@/components/shared/StepDots';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useMe } from '@/hooks/accounts/useMe';
import { useIntent } from '@/hooks/intents/useIntent';
import { useLocationPermission } from '@/hooks/location/useLocationPermission';

export default function LocationPermissionRoute(): ReactElement {
  const { t } = useTranslation();
  const { onboarding } = useSession();
  const me = useMe();
  const [visibility, setVisibility] = useState(me.visibility);
  const [radiusKm, setRadiusKm] = useState(me.radiusKm);
  const { ask, busy, error } = useIntent('changeVisibility', { inPlace: true });
  const permission = useLocationPermission();

  /** The only way on leads to the system's prompt, as Apple requires. Its answer does not hold the driver up. */
  function finish(): void {
    void permission.ask();
    ask({ visibility, radiusKm }, () => onboarding.setState({ locationStepDue: false }));
  }
  // Continue comes after the modes, not in a fixed footer, so that nobody passes them unseen on a small phone.
  return (
    <Page title={t('privacy.permission.title')} back={false}>
      <Scroll>
        <StepDots step={2} />
        <BlurExplainer />
        <Card>
          <Words kind="heading">{t('privacy.whoCanFindMe')}</Words>
          <VisibilityModes value={visibility} radiusKm={radiusKm} onChange={setVisibility} />
          {visibility === 'radius' && <RadiusSlider km={radiusKm} onChange={setRadiusKm} />}
          <Words kind="caption" tone="muted">
            {t('privacy.permission.later')}
          </Words>
        </Card>
        <MilesOffer />
        {error && <Banner message={error.message} />}
        <Button large label={t('privacy.permission.continue')} busy={busy} onPress={finish} />
      </Scroll>
    </Page>
  );
}
