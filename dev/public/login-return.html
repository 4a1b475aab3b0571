<!doctype html>
<title>Kinleaf</title>
<script>opener.postMessage({ loginReturnUrl: location.href }, location.origin)</script>
