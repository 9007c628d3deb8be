@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: BricolageReading-Bold;
  src: url('../../assets/fonts/BricolageReading-Bold.ttf');
}
@font-face {
  font-family: BricolageReading-BoldItalic;
  src: url('../../assets/fonts/BricolageReading-BoldItalic.ttf');
}
@font-face {
  font-family: BricolageReading-Italic;
  src: url('../../assets/fonts/BricolageReading-Italic.ttf');
}
@font-face {
  font-family: BricolageReading-Regular;
  src: url('../../assets/fonts/BricolageReading-Regular.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #dcdeea;
}

#app {
  position: relative;
  display: flex;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
}

#panel {
  display: none;
  position: fixed;
  top: 24px;
  left: calc(50% + 220px);
  width: min(340px, 50% - 236px);
  max-height: calc(100% - 48px);
  border-radius: 16px;
  background: #fff;
}

/* A desktop window gets a phone-width column. A portrait one is taken for a phone or a tablet. */
@media (min-width: 960px) and (orientation: landscape) {
  #app {
    width: 390px;
  }
  #panel {
    display: flex;
  }
}

/* As on phones: fields have no outline and grow with their text, and scroll bars take no room. */
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
* {
  scrollbar-width: none;
}
