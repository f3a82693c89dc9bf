<h1>Your data is deleted</h1>
<p>RenoKira no longer holds an account, projects or photos for <strong>$email</strong>.</p>
<p>Your phones are signed out the next time they connect. Uninstall the app to remove the copy that it keeps for offline use.</p>
