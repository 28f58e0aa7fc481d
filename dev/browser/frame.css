@font-face {
  font-family: Inter-Regular;
  src: url('../../app/src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../app/src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../app/src/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: clip;
}

/* A desktop window shows the app in a phone-sized frame. */
@media (min-width: 600px) {
  body {
    display: grid;
    place-items: center;
    background: #1f2937;
  }

  #root {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow: 0 0 0 8px #030712;
  }
}
