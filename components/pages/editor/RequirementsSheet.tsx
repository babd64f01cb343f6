import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { Sheet } from '@/components/common/Sheet';
import type { LabelledAction } from '@/components/common/types';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { REQUIREMENTS, type RequirementName } from '@/domain/document/issueRequirements';
import { requiredFieldSchema } from '@/domain/signatures/schema';
import { useDocument } from './useDocument';

const REQUIREMENT_ICONS: Record<RequirementName, IconName> = {
  propertyLine1: 'home-outline',
  postcode: 'map-marker-outline',
  customerName: 'account-outline',
  room: 'floor-plan',
  engineerSignature: 'draw',
  customerSignature: 'draw',
};

interface RequirementsSheetProps {
  title: string;
  /** Must not be empty. */
  requirementNames: RequirementName[];
  onClose(): void;
  /** A second button beneath the one that leads to the first requirement. */
  secondaryAction?: LabelledAction;
  children?: ReactNode;
}

/** Lists missing requirements of the open document. Each row leads to its tab and field. */
export function RequirementsSheet({
  title,
  requirementNames,
  onClose,
  secondaryAction,
  children,
}: RequirementsSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const documentId = useDocument(({ id }) => id);
  const [firstName] = requirementNames;

  function showRequirement(name: RequirementName): void {
    onClose();
    const focusField = requiredFieldSchema.safeParse(name).data;
    navigation.navigate('Editor', {
      documentId,
      screen: REQUIREMENTS[name].tab,
      params: { focusField },
    });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button
            label={REQUIREMENTS[firstName].actionLabel}
            onPress={() => showRequirement(firstName)}
          />
          {secondaryAction && <Button {...secondaryAction} variant="tonal" />}
        </>
      }
    >
      <RowList>
        {requirementNames.map((name) => (
          <ListRow
            key={name}
            icon={REQUIREMENT_ICONS[name]}
            title={REQUIREMENTS[name].label}
            subtitle={REQUIREMENTS[name].tab}
            onPress={() => showRequirement(name)}
          />
        ))}
      </RowList>
      {children}
    </Sheet>
  );
}
