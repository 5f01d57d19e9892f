import { useRef } from 'react';

/**
 * Scrolls a form to its first invalid section. Give `scrollRef` to the scroll
 * view, `contentRef` to the view inside it, and `registerSection(fieldNames)` as
 * the ref of each section. `fieldOrder` lists the field names from top to bottom.
 */
export const useErrorScroll = fieldOrder => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const sectionsRef = useRef({});

  const registerSection = fieldNames => section => {
    fieldNames.forEach(name => {
      sectionsRef.current[name] = section;
    });
  };

  const scrollToError = errors => {
    const section = sectionsRef.current[fieldOrder.find(name => errors[name])];
    section?.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  };

  return { scrollRef, contentRef, registerSection, scrollToError };
};
