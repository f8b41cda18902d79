import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Link } from '@/components/ui/Button';
import { Group } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { useAnnounced } from '@/components/ui/useAnnounced';
import { LIMITS } from '@/domain/ledger/limits';
import { STORE_MESSAGES, type ProOffer } from './useProOffer';

/** Without an offer, Pro is already unlocked. */
export function ProBenefits({ offer }: { offer?: ProOffer }): ReactNode {
  const answer = offer?.answer;
  useAnnounced(answer && STORE_MESSAGES[answer]);
  return (
    <>
      {answer && (
        <View role="alert">
          <Banner
            icon={answer === 'unavailable' ? 'alarm' : 'info'}
            tone={answer === 'unavailable' ? 'amber' : 'blue'}
            title={STORE_MESSAGES[answer]}
          />
        </View>
      )}
      <Group>
        <Row
          leading={<Tile icon="project" tone="blue" />}
          title="Unlimited projects"
          detail={`Free keeps ${LIMITS.freeOpenProjects} open at a time`}
        />
        <Row
          leading={<Tile icon="widget" tone="violet" />}
          title="The medium widget"
          detail="Four deadlines on your home screen"
        />
        <Row
          leading={<Tile icon="camera" tone="amber" />}
          title="Receipt photos"
          detail="Keep the proof with the payment"
        />
        <Row
          leading={<Tile icon="upload" tone="green" />}
          title="Backup export"
          detail="Everything in one file that you keep"
        />
      </Group>
      {offer && (
        <Stack align="center">
          <Link {...offer.restore} />
        </Stack>
      )}
    </>
  );
}
