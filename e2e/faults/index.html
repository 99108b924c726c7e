<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Saving without pause</title>
  <script type="module" src="./page.ts"></script>
</html>
