/* Removes the differences between browser defaults and a phone. */

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #12100d;
}

body {
  word-break: keep-all;
  overflow-wrap: break-word;
  user-select: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* An icon keeps its size beside long text, as every view does on a phone. */
svg {
  flex-shrink: 0;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

:focus {
  outline: none;
}

/* native-stack hides covered screens with `display: none`, where FlashList never ends its layout. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser would scroll the list instead of passing the touch to the drag gesture. */
[data-testid='drag-handle'] {
  touch-action: none !important;
}

/* A browser scrolls an `overflow: hidden` view to reveal an element in it. A phone never does. */
#root div:has(+ div [role='tablist']) {
  overflow: clip;
}

/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: #f4efe6 !important;
}
