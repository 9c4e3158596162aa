import { useMemo, useRef } from 'react';
import { PixelRatio } from 'react-native';

/** Top to bottom, as the form shows them. */
export const FIELD_ORDER = [
  'photos',
  'ticketNumber',
  'gross',
  'tare',
  'net',
  'pickupText',
  'deliveryText',
  'material',
  'note',
  'isConfirmed',
  'signatureName',
];

// Leaves the label above an input visible.
const SCROLL_MARGIN = 48;

/** `fieldFocus` keeps its identity, so that it does not re-render memoized fields. */
export function useFieldFocus() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const elementsRef = useRef({});

  const fieldFocus = useMemo(() => {
    function focusNextInput(field) {
      const laterFields = FIELD_ORDER.slice(FIELD_ORDER.indexOf(field) + 1);
      const laterElements = laterFields.map((laterField) => elementsRef.current[laterField]);
      laterElements.find(Boolean).focus();
    }

    return {
      /** Returns the ref callback of a field. A field that is not rendered has no element. */
      registerField: (field) => (element) => {
        elementsRef.current[field] = element;
      },

      /** TextInput props that make the return key move on without closing the keyboard. */
      getNextKeyProps: (field) => ({
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => focusNextInput(field),
      }),

      scrollToField(field) {
        // A tablet's photos are beside the list, and the next error may be in its first field.
        if (!elementsRef.current[field]) {
          scrollRef.current.scrollTo({ y: 0 });
          return;
        }
        elementsRef.current[field].measureLayout(contentRef.current, (_, top) => {
          const y = Math.max(0, top - SCROLL_MARGIN * PixelRatio.getFontScale());
          scrollRef.current?.scrollTo({ y });
        });
      },
    };
  }, []);

  return { fieldFocus, scrollRef, contentRef };
}
