html,
body,
#root {
  height: 100%;
}
body {
  margin: 0;
  overflow: hidden;
  background: #fff3d8;
}
#root {
  display: flex;
}

/* Text in a row may get narrower than its longest word, as it does on a phone. */
:where([dir='auto']) {
  min-width: 0;
}

/* A box of several lines grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* Each control takes the ring's colour from the theme. */
:where(:focus-visible) {
  outline-style: solid;
  outline-width: 3px;
  outline-offset: 2px;
}

/* The title takes the focus only as a place to go on from. */
h1:focus-visible {
  outline-style: none;
}

/* Large text on a phone leaves lines shorter than some Norwegian words. */
@media (max-width: 18em) {
  body {
    hyphens: auto;
  }
}
