/* A right-to-left phone mirrors the alignment of Text, but not of TextInput. */
#phone :not(input, textarea).text-left {
  text-align: right;
}

#phone :not(input, textarea).text-right {
  text-align: left;
}

/* A phone has no focus outline on fields and no scrollbar gutter, and its views do not shrink. */
#phone :is(input, textarea) {
  outline: none;
}

/* A multiline TextInput grows with its text. */
#phone textarea {
  field-sizing: content;
}

#phone * {
  scrollbar-width: none;
}

/* A browser scrolls `overflow: hidden` to reveal a child, which leaves a bottom sheet too high. */
#phone [style*='overflow: hidden'] {
  overflow: clip !important;
}

#phone svg {
  flex-shrink: 0;
}

#preview {
  flex: 1;
  flex-direction: row;
}

#phone {
  overflow: clip;
  background: white;
}

@media (min-width: 600px) {
  #preview {
    gap: 32px;
    align-items: center;
    justify-content: center;
    background: #dde3ec;
  }

  #phone {
    max-width: 390px;
    height: min(844px, 100% - 24px);
    border-radius: 28px;
    box-shadow: 0 12px 48px rgb(18 48 90 / 22%);
  }
}
