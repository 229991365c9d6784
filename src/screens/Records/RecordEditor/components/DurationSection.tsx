import { useFormContext } from 'react-hook-form';
import { Card } from '../../../../components/atoms/Card';
import { DurationField } from '../../../../components/organisms/DurationField';
import type { RecordFormInput } from '../../../../domain/records/recordForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';

export function DurationSection() {
  const { control } = useFormContext<RecordFormInput>();

  return (
    <Card>
      <DurationField {...useFieldProps(control, 'minutes')} />
    </Card>
  );
}
