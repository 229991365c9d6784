import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDialogs } from '../../../../context/DialogContext';
import { useAppStore } from '../../../../context/StoreContext';
import type { AppData } from '../../../../domain/appData';
import { findById } from '../../../../domain/collections/entity';
import {
  createPlanDraft,
  createPlanFormSchema,
  listEditScopes,
  toPlanFormInput,
  type EditScope,
  type PlanFormValues,
} from '../../../../domain/plans/planForm';
import { getRecurrence } from '../../../../domain/plans/planSeries';
import { listPlans } from '../../../../domain/plans/planStatus';
import { getDefaultSubjectId } from '../../../../domain/records/recentSubjects';
import { useEditor } from '../../../../hooks/useEditor';
import { useIsPlusActive } from '../../../../hooks/useIsPlusActive';
import { useSubjectInputSchema } from '../../../../hooks/useSubjectInputSchema';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { StackParamList } from '../../../../navigation/types';
import { addPlan, deletePlan, savePlanEdit } from '../../../../stores/planActions';
import { saveNewSubject } from '../../../../stores/subjectActions';

const DELETE_SCOPES = ['single', 'future', 'series'] as const;

/** Returns the plan `planId` with its series' rule, or a new plan on `date`. */
function loadPlan(data: AppData, { date, planId }: StackParamList['PlanEditor']) {
  const existingPlan = findById(listPlans(data, { startDate: date, endDate: date }), planId);
  const series = findById(data.planSeries, existingPlan?.seriesId);
  return {
    isNew: !existingPlan,
    plan: existingPlan ?? createPlanDraft(date, getDefaultSubjectId(data)),
    recurrence: series ? getRecurrence(series, date) : null,
  };
}

export function usePlanEditor(params: StackParamList['PlanEditor']) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const store = useAppStore();
  const { requestChoice } = useDialogs();
  const isPlus = useIsPlusActive();
  // Read once: the screen keeps rendering during its exit transition after a delete.
  const [{ isNew, plan, recurrence }] = useState(() => loadPlan(store.getState(), params));

  const messages = {
    ...t('records.errors', { returnObjects: true }),
    ...t('plans.errors', { returnObjects: true }),
  };
  const form = useForm({
    resolver: zodResolver(createPlanFormSchema(recurrence, useSubjectInputSchema(), messages)),
    defaultValues: toPlanFormInput(plan, recurrence),
  });

  async function requestEditScope(values: PlanFormValues): Promise<EditScope | null> {
    if (!recurrence) {
      return 'single';
    }
    return requestChoice({
      ...t('plans.editSeriesDialog', { returnObjects: true }),
      choices: listEditScopes(recurrence, values).map(value => ({
        value,
        label: t(`plans.scopes.${value}`),
      })),
    });
  }

  async function saveForm(values: PlanFormValues): Promise<boolean> {
    if (!isPlus && (recurrence || values.recurrence)) {
      navigation.navigate('Purchase');
      return false;
    }
    if (isNew) {
      saveNewSubject(store, values.subject);
      addPlan(store, plan, values);
      return true;
    }
    const scope = await requestEditScope(values);
    if (scope) {
      saveNewSubject(store, values.subject);
      savePlanEdit(store, plan, values, scope);
    }
    return scope !== null;
  }

  const { handleSave, handleClose, confirmDelete, finishEditing } = useEditor({
    form,
    onSave: saveForm,
  });

  async function handleDelete() {
    if (!recurrence) {
      return confirmDelete(t('plans.deleteDialog', { returnObjects: true }), () =>
        deletePlan(store, plan, 'single'),
      );
    }
    const scope = await requestChoice({
      ...t('plans.deleteSeriesDialog', { returnObjects: true }),
      choices: DELETE_SCOPES.map(value => ({
        value,
        label: t(`plans.scopes.${value}`),
        variant: 'danger',
      })),
    });
    if (scope) {
      deletePlan(store, plan, scope);
      finishEditing();
    }
  }

  return {
    form,
    isNew,
    isLocked: recurrence !== null && !isPlus,
    handleSave,
    handleClose,
    handleDelete,
  };
}
