<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Croquis preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither a focus outline around text inputs nor permanent scroll bars. */
      #root input,
      #root textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone's multiline input grows with its text. */
      #root textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
