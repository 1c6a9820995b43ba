<!doctype html>
<link rel="icon" href="data:," />
<title>Croquis is closed</title>
