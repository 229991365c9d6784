@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../src/assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../src/assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../src/assets/fonts/BricolageGrotesque-Bold.ttf');
}

/* Bricolage has no Japanese glyphs, and a browser falls back to the regular weight. */
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: local('HiraginoSans-W6'), local('NotoSansCJKjp-Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: local('HiraginoSans-W6'), local('NotoSansCJKjp-Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* On a phone, no view shrinks by default, and each is drawn over its earlier siblings. */
svg {
  position: relative;
  flex-shrink: 0;
}

/* A phone has overlay scroll bars and no focus outline on text inputs. */
#root div {
  scrollbar-width: none;
}
#root input[dir],
#root textarea {
  min-width: 0;
  outline: none;
}

.desktop {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dcdfeb;
  color: #1a2151;
  font:
    14px BricolageGrotesque-Regular,
    sans-serif;
}
.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #0d112b;
  border-radius: 44px;
  background: #1a2151;
}
.desktop aside {
  width: 280px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}
.desktop h1,
.desktop legend {
  font:
    16px BricolageGrotesque-Bold,
    sans-serif;
}
.desktop fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #fff;
}
.desktop legend {
  float: left;
  padding: 0;
  font-size: 14px;
}
.desktop label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.desktop button,
.desktop select {
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  background: #f0f1f6;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.time-input {
  margin-bottom: 8px;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #f0f1f6;
  color: #1a2151;
  font: 24px BricolageGrotesque-Bold;
}

/* A switch's row is its control. The browser's checkbox inside it would be a second tab stop. */
[role='switch'] input {
  display: none;
}

/* A phone detaches inactive tabs. Here they lie under the active one, within reach of the Tab key. */
[style='z-index: -1;'] > [aria-hidden='true'] {
  visibility: hidden;
}
