import { bookingNoteSchema, calculateTotal, sumQuantities } from '@fullflame/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/base/Button';
import { ProgressSegments } from '../../components/base/ProgressSegments';
import { SectionLabel } from '../../components/base/SectionLabel';
import { ValueRow } from '../../components/base/ValueRow';
import { AddressStep } from '../../components/booking/AddressStep';
import { DoubleTapGuard } from '../../components/booking/DoubleTapGuard';
import { ProductStep } from '../../components/booking/ProductStep';
import { ReviewStep } from '../../components/booking/ReviewStep';
import { SubmitButton } from '../../components/form/SubmitButton';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Toolbar } from '../../components/layout/Toolbar';
import { useSupplier } from '../../context/SupplierContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBookingOrder } from '../../hooks/useBookingOrder';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAddressList } from '../../services/addresses';
import { useCreateBooking } from '../../services/bookings';
import { useProducts } from '../../services/supplier';
import { buildBookingRequest } from '../../utils/bookingOrder';
import { formatCount } from '../../utils/text';
import { showToast } from '../../utils/toast';

const TITLE = 'New booking';
const STEP_LABELS = ['Choose cylinders', 'Choose an address', 'Review'];
const [PRODUCT_STEP, ADDRESS_STEP, REVIEW_STEP] = STEP_LABELS.keys();

const noteResolver = zodResolver(z.object({ note: bookingNoteSchema }));

function BookingSteps({ navigation, params, products, addresses }) {
  const { formatMoney } = useSupplier();
  const [stepIndex, setStepIndex] = useState(PRODUCT_STEP);
  const { order, changes, setQuantity, selectAddress, selectDate, acceptItems, acceptAddress } =
    useBookingOrder({
      params,
      products,
      addresses,
    });
  const noteForm = useForm({ defaultValues: { note: '' }, resolver: noteResolver });
  const creation = useCreateBooking();
  const { allowLeave, discardSheet } = useLeaveGuard({
    hasUnsavedInput: noteForm.formState.isDirty,
    onBack: stepIndex > PRODUCT_STEP ? () => setStepIndex(stepIndex - 1) : undefined,
  });

  useAnnouncement(STEP_LABELS[stepIndex]);

  function openAddressStep() {
    acceptItems();
    setStepIndex(ADDRESS_STEP);
  }

  function openReviewStep() {
    acceptAddress();
    if (creation.error) creation.reset();
    setStepIndex(REVIEW_STEP);
  }

  /** Stays on Review, or returns to the step whose entry the changes removed. */
  function acceptChanges() {
    acceptItems();
    selectDate(order.date);
    if (order.items.length === 0) setStepIndex(PRODUCT_STEP);
    else if (!order.address) setStepIndex(ADDRESS_STEP);
    else openReviewStep();
  }

  function openSavedBooking({ saved, isEarlierAttempt }) {
    if (isEarlierAttempt) {
      showToast({
        tone: 'accent',
        title: 'Your first try was booked',
        message: 'It doesn’t have your latest changes.',
      });
    }
    allowLeave();
    navigation.replace('Booking', { bookingId: saved.id });
  }

  const confirmBooking = noteForm.handleSubmit(({ note }) =>
    creation.submit(buildBookingRequest(order, note), { onSuccess: openSavedBooking }),
  );

  const steps = [
    {
      content: <ProductStep products={products} items={order.items} onQuantityChange={setQuantity} />,
      footer: (
        <>
          <ValueRow
            label={formatCount(sumQuantities(order.items), 'cylinder')}
            value={formatMoney(calculateTotal(order.items))}
          />
          <Button label="Continue" disabled={order.items.length === 0} onPress={openAddressStep} />
        </>
      ),
    },
    {
      content: <AddressStep addresses={addresses} selectedId={order.address?.id} onSelect={selectAddress} />,
      footer: <Button label="Continue" disabled={!order.address} onPress={openReviewStep} />,
    },
    {
      content: <ReviewStep order={order} changes={changes} noteForm={noteForm} onDateChange={selectDate} />,
      footer:
        changes.length > 0 ? (
          <Button label="OK, continue" variant="secondary" onPress={acceptChanges} />
        ) : (
          <SubmitButton write={creation} label="Confirm" onPress={confirmBooking} />
        ),
    },
  ];

  return (
    <Screen
      title={TITLE}
      footer={<DoubleTapGuard key={`${stepIndex}:${changes}`}>{steps[stepIndex].footer}</DoubleTapGuard>}
    >
      <Toolbar>
        <ProgressSegments stepIndex={stepIndex} stepCount={steps.length} />
        <SectionLabel>{STEP_LABELS[stepIndex]}</SectionLabel>
      </Toolbar>
      <ScrollBody key={stepIndex}>{steps[stepIndex].content}</ScrollBody>
      {discardSheet}
    </Screen>
  );
}

export function NewBookingScreen({ navigation, route: { params = {} } }) {
  const productsQuery = useProducts();
  const addressesQuery = useAddressList();
  const pendingQuery = [productsQuery, addressesQuery].find((query) => !query.data);
  if (pendingQuery) return <QueryScreen title={TITLE} query={pendingQuery} />;
  return (
    <BookingSteps
      navigation={navigation}
      params={params}
      products={productsQuery.data}
      addresses={addressesQuery.data}
    />
  );
}
