import { createContext, useCallback, useContext, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

const ShowModalContext = createContext(null);

/**
 * Returns `showModal(Component, props)`, which resolves to the value that the component passes to its `onClose` prop.
 * Dismissing the modal gives undefined.
 */
export function useShowModal() {
  return useContext(ShowModalContext);
}

// Modals are views above the navigator rather than native modals: iOS cannot present one native modal while
// another closes, and a native modal would cover the toasts.
export function ModalProvider({ children }) {
  const [modals, setModals] = useState([]);
  const nextId = useRef(0);
  const openComponents = useRef(new Set());

  const showModal = useCallback((Component, props) => {
    // The second tap of a double tap would open the same modal again.
    if (openComponents.current.has(Component)) return Promise.resolve(undefined);
    openComponents.current.add(Component);
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const id = nextId.current++;
      let isOpen = true;
      function onClose(result) {
        if (!isOpen) return;
        isOpen = false;
        openComponents.current.delete(Component);
        setModals((current) => current.filter((modal) => modal.id !== id));
        resolve(result);
      }
      setModals((current) => [...current, { id, Component, props, onClose }]);
    });
  }, []);

  return (
    <ShowModalContext value={showModal}>
      <View aria-hidden={modals.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {modals.map(({ id, Component, props, onClose }, index) => (
        <View key={id} aria-hidden={index < modals.length - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          <Component {...props} onClose={onClose} />
        </View>
      ))}
    </ShowModalContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
