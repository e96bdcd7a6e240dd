<!doctype html>
<html lang="en" data-api-url="%API_URL%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hereabouts preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/fonts/Inter-Bold.ttf);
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
      }

      /* Behaviour that a phone has and a browser lacks. */
      * {
        scrollbar-width: none;
      }
      [dir='auto'] {
        hyphens: auto;
        hyphenate-limit-chars: 10 4 4;
      }
      /* A covered screen keeps its layout. With no size, its list would render every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      textarea {
        field-sizing: content;
      }
      textarea,
      #root [dir] input {
        outline: none;
      }

      .workbench {
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
        justify-content: center;
        align-items: flex-start;
        flex: 1;
        padding: 24px;
        background: #d9dce1;
        font:
          14px Inter-Regular,
          sans-serif;
      }
      .workbench iframe {
        border: 0;
        border-radius: 40px;
        box-shadow:
          0 0 0 8px #111,
          0 16px 40px #0005;
      }
      .panel {
        display: grid;
        gap: 8px;
        width: 340px;
        padding: 20px;
        border-radius: 20px;
        background: #fff;
      }
      .panel h1,
      .panel h2 {
        margin: 0 0 4px;
        font: 17px Inter-Bold;
      }
      .panel label {
        display: grid;
        grid-template-columns: 110px minmax(0, 1fr);
        align-items: center;
      }
      .panel :is(select, input, button) {
        min-height: 28px;
        font: inherit;
      }
      .watch {
        display: flex;
        flex-direction: column;
        gap: 6px;
        box-sizing: border-box;
        width: 210px;
        height: 250px;
        margin: 0 auto;
        padding: 18px 12px;
        overflow-y: auto;
        border-radius: 44px;
        background: #000;
        color: #f4f4f5;
      }
      .watch :is(button, input) {
        flex: none;
        min-height: 44px;
        padding: 0 12px;
        border: 0;
        border-radius: 16px;
        background: #232327;
        color: inherit;
        text-align: left;
      }
      .watch .primary {
        min-height: 110px;
        background: #ff7a45;
        color: #1a1a1a;
        font: 17px Inter-Bold;
        text-align: center;
      }
      .watch [aria-checked='true'] {
        text-decoration: line-through;
      }
      .watch p {
        margin: 0 8px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=%IS_DEV%&minify=false&lazy=false"></script>
  </body>
</html>
