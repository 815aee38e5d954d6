import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuItem } from '@/components/Menu';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Contact } from '@/features/contact/reads';
import { chooseFarm } from '../chosenFarm';

/** The farm's name, which with several farms opens the choice between them. */
export function FarmSwitch({
  farms,
  chosen,
}: {
  farms: readonly Contact[];
  chosen: Contact;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (farms.length === 1) {
    return (
      <Text role="heading" aria-level={2} variant="heading">
        {chosen.farmName}
      </Text>
    );
  }
  return (
    <>
      <PickerField label={t('myFarm.farm')} value={chosen.farmName} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('myFarm.choose')} onClose={() => setOpen(false)}>
          <Menu>
            {farms.map(({ farmId, farmName, name }) => (
              <MenuItem
                key={farmId}
                icon={farmId === chosen.farmId ? 'checkmark-circle' : 'leaf-outline'}
                tone={farmId === chosen.farmId ? 'good' : 'quiet'}
                title={farmName}
                detail={name}
                onPress={() => {
                  chooseFarm(farmId);
                  setOpen(false);
                }}
              />
            ))}
          </Menu>
        </Sheet>
      )}
    </>
  );
}
