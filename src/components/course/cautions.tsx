import type { Caution } from '@kfan/core';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import BusFront from 'lucide-react-native/icons/bus-front';
import House from 'lucide-react-native/icons/house';
import School from 'lucide-react-native/icons/school';
import Ship from 'lucide-react-native/icons/ship';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line } from '@/components/ui/notice';

const ICONS: Record<Caution, LucideIcon> = {
  paid: Ticket,
  ferry: Ship,
  workingSchool: School,
  residential: House,
  privateOffice: Building,
  fewBuses: BusFront,
};

export function Cautions({ cautions = [] }: { cautions?: Caution[] }): ReactElement[] {
  const { t } = useTranslation();
  return cautions.map((caution) => (
    <Line key={caution} warning icon={ICONS[caution]} text={t(`cautions.${caution}`)} />
  ));
}
