import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';
import type { TaskTemplate } from '@/lib/model';
import { formatSignedEnergy } from '@/lib/numberFormat';
import { abbreviateTitle } from '@/lib/text';

import { Chip } from '../ui/Chip';

interface TemplateChipsProps {
  templates: TaskTemplate[];
  /** Precedes each title, as in "Add Walk +20". */
  prefix?: string;
  background?: ColorName;
  onSelect: (template: TaskTemplate) => void;
}

/** One chip per template, without a container. */
export function TemplateChips({
  templates,
  prefix = '',
  background,
  onSelect,
}: TemplateChipsProps): ReactNode {
  return templates.map((template) => (
    <Chip
      key={template.title}
      label={prefix + abbreviateTitle(template.title)}
      suffix={{
        text: formatSignedEnergy(template),
        color: template.kind === 'recharge' ? 'highText' : 'textSecondary',
      }}
      background={background}
      onPress={() => onSelect(template)}
    />
  ));
}
