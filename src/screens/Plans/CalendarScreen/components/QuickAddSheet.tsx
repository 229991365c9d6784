import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Chip } from '../../../../components/atoms/Chip';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Touchable } from '../../../../components/atoms/Touchable';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { DividedList } from '../../../../components/molecules/DividedList';
import { PagedList } from '../../../../components/molecules/PagedList';
import { RowContent } from '../../../../components/molecules/RowContent';
import { Sheet } from '../../../../components/organisms/Sheet';
import { useServices } from '../../../../context/ServicesContext';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import type { LocalDate } from '../../../../domain/dates/localDate';
import {
  createDefaultTemplate,
  createPlan,
  DEFAULT_PLANNED_MINUTES,
  type PlanTemplate,
} from '../../../../domain/plans/plan';
import { listSelectableSubjects } from '../../../../domain/subjects/subject';
import { useRecentPlans } from '../../../../hooks/useRecentPlans';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../i18n/formatters';
import { addPlans } from '../../../../stores/planActions';

function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

interface QuickAddSheetProps {
  date: LocalDate;
  onNewPlan(): void;
  onClose(): void;
}

/** Adds several plans to `date` at once, from recent plans and from subjects. */
export function QuickAddSheet({ date, onNewPlan, onClose }: QuickAddSheetProps) {
  const { t, formatDate, formatDuration, formatLabel } = useLocale();
  const { haptics } = useServices();
  const store = useAppStore();
  const recentPlans = useRecentPlans(date);
  const subjects = listSelectableSubjects(useAppData(data => data.subjects));
  const [templates, setTemplates] = useState<PlanTemplate[]>([]);
  const [subjectIds, setSubjectIds] = useState<string[]>([]);
  const duration = formatDuration(DEFAULT_PLANNED_MINUTES);
  const count = templates.length + subjectIds.length;

  function handleAdd() {
    const plans = [...templates, ...subjectIds.map(createDefaultTemplate)].map(template =>
      createPlan(template, date),
    );
    addPlans(store, plans);
    haptics.playImpact();
    onClose();
  }

  return (
    <Sheet title={formatDate(date, 'long')} onClose={onClose}>
      {recentPlans.length > 0 && (
        <View>
          <Caption>{t('plans.recent')}</Caption>
          <DividedList>
            {recentPlans.map(({ template, title, color, details }, index) => (
              <Touchable
                key={index}
                role="checkbox"
                aria-label={formatLabel([title, ...details])}
                aria-checked={templates.includes(template)}
                onPress={() => setTemplates(toggleItem(templates, template))}
              >
                <RowContent label={title} description={formatDetails(details)} dotColor={color}>
                  {templates.includes(template) ? (
                    <Icon source={SquareCheck} color="accentText" size={24} />
                  ) : (
                    <Icon source={Square} color="outline" size={24} />
                  )}
                </RowContent>
              </Touchable>
            ))}
          </DividedList>
        </View>
      )}
      <Caption>{t('plans.quickAdd.subjects', { duration })}</Caption>
      <PagedList items={subjects} initialCount={10}>
        {visibleSubjects => (
          <ChipGroup>
            {visibleSubjects.map(({ id, name, color }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                aria-label={t('plans.quickAdd.subject', { name, duration })}
                dotColor={color}
                isSelected={subjectIds.includes(id)}
                onPress={() => setSubjectIds(toggleItem(subjectIds, id))}
              />
            ))}
          </ChipGroup>
        )}
      </PagedList>
      <Row align="stretch">
        <Button
          variant="secondary"
          label={t('plans.editor.newTitle')}
          onPress={onNewPlan}
          style={styles.button}
        />
        <Button
          label={count > 0 ? t('plans.quickAdd.add', { count }) : t('plans.quickAdd.addNone')}
          disabled={count === 0}
          onPress={handleAdd}
          style={styles.button}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
